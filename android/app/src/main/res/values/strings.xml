<resources>
    <string name="app_name">NotebookPages</string>
</resources>
