function decodeBase64(content) {
  return Uint8Array.from(atob(content), character => character.charCodeAt(0));
}

/** The `fileSystem` and `share` services: a dropped file is opened, and a shared one downloaded. */
export function createBrowserFiles() {
  const files = new Map();

  function addFile(file) {
    const uri = URL.createObjectURL(file);
    files.set(uri, file);
    return uri;
  }

  async function removeFile(uri) {
    URL.revokeObjectURL(uri);
    files.delete(uri);
  }

  const fileSystem = {
    async writeCacheFile({ fileName, content, encoding = 'utf8' }) {
      return addFile(new File([encoding === 'base64' ? decodeBase64(content) : content], fileName));
    },
    async deleteLeftoverFiles() {
      await Promise.all([...files.keys()].map(removeFile));
    },
    async readTextFile(uri) {
      // Like the phone, this keeps a byte order mark and rejects bytes that are not UTF-8.
      const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
      return decoder.decode(await files.get(uri).arrayBuffer());
    },
    async readFirstBytes(uri, byteCount) {
      const bytes = await files.get(uri).slice(0, byteCount).arrayBuffer();
      return String.fromCharCode(...new Uint8Array(bytes));
    },
    async getFileSize(uri) {
      return files.get(uri).size;
    },
    releaseOpenedFile: removeFile,
    subscribeToOpenedFiles(listener) {
      const controller = new AbortController();
      const options = { signal: controller.signal };
      function handleDrop(event) {
        event.preventDefault();
        [...event.dataTransfer.files].forEach(file => listener(addFile(file)));
      }
      window.addEventListener('dragover', event => event.preventDefault(), options);
      window.addEventListener('drop', handleDrop, options);
      return () => controller.abort();
    },
  };

  const share = {
    async shareFiles({ uris }) {
      for (const uri of uris) {
        const link = document.createElement('a');
        link.href = uri;
        link.download = files.get(uri).name;
        link.click();
      }
      return true;
    },
    async shareText(text) {
      await share.shareFiles({ uris: [addFile(new File([text], 'message.txt'))] });
    },
  };

  return { fileSystem, share };
}
