/** React Native streams a file from its `uri`, which the DOM's types do not know. */
export const uploadPart = (uri: string) =>
  Promise.resolve({ uri, name: "photo.jpg", type: "image/jpeg" } as unknown as File);
