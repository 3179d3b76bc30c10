<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-share's resource of this name: the directories that it can share from. -->
<paths>
    <cache-path name="cache" path="." />
    <files-path name="backups" path="NotebookPages/backups/" />
</paths>
