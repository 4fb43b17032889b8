<resources>
    <string name="app_name">Limecue</string>
</resources>
