export const isShareSheetAvailable = () => 'share' in navigator;

export async function openShareSheet({ title, url }) {
  try {
    await navigator.share({ title, url });
  } catch (error) {
    // The browser rejects with AbortError when the user closes the sheet.
    if (error.name !== 'AbortError') {
      throw error;
    }
  }
}
