import { File } from 'expo-file-system';

/** Reads the file at `uri` into memory and deletes it, also when the read fails. */
export async function takeFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    if (file.exists) file.delete();
  }
}
