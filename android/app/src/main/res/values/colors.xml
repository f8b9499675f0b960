<resources>
    <color name="brand">#23A2A4</color>
    <color name="primary">#007575</color>
    <color name="launch_background">#E4F1EF</color>
</resources>
