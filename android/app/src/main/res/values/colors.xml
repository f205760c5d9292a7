<resources>
    <color name="brand">#0A9F9D</color>
    <color name="bootsplash_background">#0a9f9d</color>
</resources>
