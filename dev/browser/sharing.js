import { toBlob } from 'html-to-image';

function downloadFile({ bytes, fileName, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Stand-in for the share sheet and the gallery: both download the file. */
export const sharing = {
  shareFile: async file => downloadFile(file),

  async saveToGallery(file) {
    downloadFile(file);
    return true;
  },

  async captureView(viewRef) {
    const blob = await toBlob(viewRef.current, { pixelRatio: 3 });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
