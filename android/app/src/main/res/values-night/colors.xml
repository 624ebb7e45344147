<resources>
    <color name="brand">#6CCBE3</color>
    <color name="canvas">#0B171C</color>
</resources>
