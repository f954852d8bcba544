<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:width="240dp" android:height="240dp" android:gravity="center" android:drawable="@mipmap/ic_launcher_foreground" />
</layer-list>
