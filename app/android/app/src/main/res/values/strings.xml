<resources>
    <string name="app_name">Overto</string>
</resources>
