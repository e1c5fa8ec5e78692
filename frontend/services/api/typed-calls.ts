import type {
  Answer,
  EndpointName,
  FileEndpointName,
  Input,
  UploadEndpointName,
} from '@shift/domain/api/catalogue';
import type { CallInput, CallOptions, Send } from './http';

const FILE_TIMEOUT_MS = 120_000;

/** The input can be left out when the endpoint takes none. */
export type CallArguments<Name extends EndpointName, Options = CallOptions> = keyof Input<Name> extends never
  ? [input?: Input<Name>, options?: Options]
  : [input: Input<Name>, options?: Options];

export type Api = <Name extends EndpointName>(
  name: Name,
  ...rest: CallArguments<Name>
) => Promise<Answer<Name>>;

/** What Expo's pickers return. Only on the web is there a `file`. */
export interface FileToUpload {
  uri: string;
  name: string;
  mimeType?: string;
  file?: Blob;
}

export interface DownloadedFile {
  bytes: Uint8Array<ArrayBuffer>;
  mimeType: string;
  /** The name that the server suggests. */
  name: string;
}

export interface TypedCalls {
  api: Api;
  upload<Name extends UploadEndpointName>(
    name: Name,
    file: FileToUpload,
    ...rest: CallArguments<Name>
  ): Promise<Answer<Name>>;
  download<Name extends FileEndpointName>(name: Name, ...rest: CallArguments<Name>): Promise<DownloadedFile>;
}

function toForm(fields: unknown, { uri, name, mimeType, file }: FileToUpload): FormData {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields ?? {})) {
    if (value !== undefined) form.append(field, typeof value === 'string' ? value : JSON.stringify(value));
  }
  // React Native's FormData streams a file from its address, which the DOM's types do not know.
  form.append(
    'file',
    file ?? ({ uri, name, type: mimeType ?? 'application/octet-stream' } as unknown as Blob),
    name,
  );
  return form;
}

export function createTypedCalls(send: Send): TypedCalls {
  const api = async (name: string, input?: CallInput, options?: CallOptions): Promise<unknown> =>
    (await send(name, input, options)).data;

  const upload = (
    name: string,
    file: FileToUpload,
    input?: CallInput,
    options?: CallOptions,
  ): Promise<unknown> =>
    api(
      name,
      { ...input, body: toForm(input?.body, file) },
      { timeoutMs: FILE_TIMEOUT_MS, headers: { 'content-type': 'multipart/form-data' }, ...options },
    );

  async function download(name: string, input?: CallInput, options?: CallOptions): Promise<DownloadedFile> {
    const reply = await send(name, input, { timeoutMs: FILE_TIMEOUT_MS, expectsFile: true, ...options });
    return {
      bytes: new Uint8Array(reply.data as ArrayBuffer),
      mimeType: reply.header('content-type') ?? 'application/octet-stream',
      name: /filename="?([^";]+)/.exec(reply.header('content-disposition') ?? '')?.[1] ?? 'download',
    };
  }

  return { api, upload, download } as TypedCalls;
}
