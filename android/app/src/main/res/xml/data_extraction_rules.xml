<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Earlier versions obey allowBackup="false" alone. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="database" path="." />
        <exclude domain="external" path="." />
        <exclude domain="file" path="." />
        <exclude domain="root" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <!-- A direct transfer to a new phone involves no server, so it carries the database. -->
    <device-transfer>
        <include domain="file" path="database" />
    </device-transfer>
</data-extraction-rules>
