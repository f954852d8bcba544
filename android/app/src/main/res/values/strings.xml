<resources>
    <string name="app_name">Homebaker</string>
</resources>
