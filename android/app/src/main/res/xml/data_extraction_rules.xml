<data-extraction-rules>
    <!-- Shows and sounds move to a new tablet. Bridge keys cannot be decrypted there. -->
    <device-transfer>
        <include domain="file" path="mmkv" />
        <include domain="file" path="sounds" />
    </device-transfer>
</data-extraction-rules>
