<resources>
    <string name="app_name" translatable="false">Fobless</string>
    <string name="key_starting">Starting your phone key</string>
</resources>
