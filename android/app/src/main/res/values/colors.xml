<resources>
    <color name="night">#1E1B4B</color>
    <color name="accent">#C4B5FD</color>
</resources>
