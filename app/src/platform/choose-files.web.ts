/** Opens the browser's file dialog, with these attributes on its input. Empty if it is cancelled. */
export const chooseFiles = (attributes: Record<string, string>): Promise<File[]> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    // Safari forgets an input that is not in the page while its dialog or camera is open.
    document.body.append(input);
    input.click();
  });
