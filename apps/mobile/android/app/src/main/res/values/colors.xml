<resources>
    <color name="page">#F5FAFF</color>
    <color name="primary">#1668C7</color>
</resources>
