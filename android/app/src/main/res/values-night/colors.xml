<resources>
    <color name="background">#0B0E14</color>
    <color name="accent">#8FB0FF</color>
    <color name="accent_fill">#3B6AD9</color>
</resources>
