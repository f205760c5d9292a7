<resources>
    <string name="app_name">Linban</string>
</resources>
