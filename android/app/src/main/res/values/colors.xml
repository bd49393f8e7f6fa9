<resources>
    <color name="navy">#152D5E</color>
    <color name="ground">#FFFFFF</color>
    <bool name="light_ground">true</bool>
</resources>
