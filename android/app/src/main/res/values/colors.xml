<resources>
    <color name="background">#EDEEF2</color>
    <color name="accent">#2F5FCC</color>
    <color name="accent_fill">#2F5FCC</color>
</resources>
