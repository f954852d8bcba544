<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="M11,2h2v4h-2z M7,7h10v5h-10z M4,13h16v6h-16z M2,20h20v2h-20z" />
</vector>
