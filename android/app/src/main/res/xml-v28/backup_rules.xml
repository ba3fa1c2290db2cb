<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. Only the listed paths are copied, and only from device to device. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="inbox" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="widget.json" requireFlags="deviceToDeviceTransfer" />
    <include domain="sharedpref" path="launcher_icon.xml" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
