<resources>
    <string name="app_name">Homebaker</string>
    <string name="orders_channel">Orders and messages</string>
</resources>
