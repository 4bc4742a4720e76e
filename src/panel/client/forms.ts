/** As text, which is all that a transport sends. */
export function multipartForm(params: Record<string, string | number>, fileField?: string) {
  const fields = Object.entries(params).map(([name, value]) => {
    const asFile = name === fileField ? `; filename="${name}"` : '';
    return `Content-Disposition: form-data; name="${name}"${asFile}\r\n\r\n${value}`;
  });
  let boundary = 'pilotlight-form';
  while (fields.some((field) => field.includes(boundary))) boundary += Math.floor(Math.random() * 10);
  return {
    type: `multipart/form-data; boundary=${boundary}`,
    body: `${fields.map((field) => `--${boundary}\r\n${field}\r\n`).join('')}--${boundary}--\r\n`,
  };
}
