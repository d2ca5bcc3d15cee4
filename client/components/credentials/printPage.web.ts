/** On the web expo-print prints the app itself, so the page goes in a frame, which is removed once it has printed. */
export async function printPage(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: 'Page to print' });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.onload = () => {
    frame.contentWindow!.onafterprint = () => frame.remove();
    frame.contentWindow!.print();
  };
  document.body.append(frame);
}
