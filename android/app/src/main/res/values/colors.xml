<resources>
    <color name="primary">#004AC6</color>
    <color name="launch_background">#EFF4FE</color>
</resources>
