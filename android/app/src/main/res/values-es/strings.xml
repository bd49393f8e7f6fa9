<resources>
    <string name="key_starting">Iniciando la llave del teléfono</string>
</resources>
