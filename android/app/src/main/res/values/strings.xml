<resources>
    <string name="app_name">Frondlet</string>
</resources>
