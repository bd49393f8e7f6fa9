<resources>
    <color name="ground">#0B1320</color>
    <bool name="light_ground">false</bool>
</resources>
