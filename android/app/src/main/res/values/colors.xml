<resources>
    <color name="accent">#4C68D8</color>
    <color name="launch_background">#1A1A2E</color>
</resources>
