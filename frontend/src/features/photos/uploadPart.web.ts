export async function uploadPart(uri: string) {
  const local = await fetch(uri);
  return new File([await local.blob()], "photo.jpg", { type: "image/jpeg" });
}
