<resources>
    <string name="app_name">Clockface</string>
</resources>
