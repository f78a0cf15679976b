function showPromptDialog(promptMessage) {
  const dialog = document.createElement('dialog');
  dialog.style.cssText =
    'border: 0; border-radius: 16px; font: 16px sans-serif; text-align: center';
  dialog.innerHTML = `
    <p></p>
    <form method="dialog">
      <button value="success" style="padding: 14px">Matching finger</button>
      <button value="failure" style="padding: 14px">Wrong finger</button>
    </form>`;
  dialog.querySelector('p').textContent = promptMessage;
  document.body.append(dialog);
  dialog.showModal();
  return dialog;
}

export const biometrics = {
  async getAvailability() {
    return localStorage.getItem('dev/biometrics') ?? 'available';
  },

  async showPrompt({ promptMessage }) {
    if ((await biometrics.getAvailability()) !== 'available') return 'unavailable';
    const dialog = showPromptDialog(promptMessage);
    await new Promise((resolve) => dialog.addEventListener('close', resolve));
    dialog.remove();
    return dialog.returnValue || 'failure';
  },
};
