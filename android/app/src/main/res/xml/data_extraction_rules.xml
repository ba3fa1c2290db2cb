<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
        <exclude domain="device_root" path="." />
        <exclude domain="device_file" path="." />
        <exclude domain="device_database" path="." />
        <exclude domain="device_sharedpref" path="." />
    </cloud-backup>
    <!-- The database domain holds diary.db and the media directory. -->
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="inbox" />
        <include domain="file" path="widget.json" />
        <include domain="sharedpref" path="launcher_icon.xml" />
    </device-transfer>
</data-extraction-rules>
