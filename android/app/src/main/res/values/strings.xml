<resources>
    <string name="app_name">Tallyside</string>
</resources>
