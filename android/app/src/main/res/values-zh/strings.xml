<resources>
    <string name="app_name">邻办</string>
</resources>
