<resources>
    <color name="brand">#0B4A5E</color>
    <color name="canvas">#FFFFFF</color>
    <color name="hero">#0B4A5E</color>
</resources>
