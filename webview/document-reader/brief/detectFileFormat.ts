import { strFromU8 } from 'fflate';

import type { ByteSource } from '../bridge/appCalls';

type FileFormat = 'pdf' | 'zip' | 'legacyWord' | 'encrypted' | 'empty' | 'unsupported';

/** A PDF's signature may be anywhere in this many leading bytes. */
const HEADER_LENGTH = 1024;
const PDF_SIGNATURE = '%PDF-';
const ZIP_SIGNATURE = 'PK';
/** Starts both a .doc file and a password-protected .docx file. */
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
/** The UTF-16 name of the stream that holds a password-protected document. */
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].join('\0');

/** Identifies a file by its content, because a download's name is often wrong. */
export async function detectFileFormat(source: ByteSource): Promise<FileFormat> {
  if (source.length === 0) return 'empty';
  const header = strFromU8(await source.slice(0, HEADER_LENGTH), true);
  if (header.startsWith(ZIP_SIGNATURE)) return 'zip';
  if (header.startsWith(COMPOUND_FILE_SIGNATURE)) {
    const content = new TextDecoder('latin1').decode(await source.slice(0, source.length));
    return content.includes(ENCRYPTED_STREAM_NAME) ? 'encrypted' : 'legacyWord';
  }
  return header.includes(PDF_SIGNATURE) ? 'pdf' : 'unsupported';
}
