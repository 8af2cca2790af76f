<resources>
    <color name="royal_blue">#1E3A8A</color>
    <color name="sky_blue">#5B9BE6</color>
</resources>
