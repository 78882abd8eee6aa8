import FormData from 'form-data/lib/form_data';

/** Calls the API as the user, from another device. Each request has a new token, so the clock can move. */
export function createUserApi(client, userId) {
  async function sendRequest(config) {
    const { accessToken } = await client.post(`/dev/users/${userId}/access-tokens`);
    return client.request({ ...config, headers: { Authorization: `Bearer ${accessToken}` } });
  }

  return {
    get: (url, params) => sendRequest({ method: 'get', url, params }),
    post: (url, data = {}) => sendRequest({ method: 'post', url, data }),
    patch: (url, data) => sendRequest({ method: 'patch', url, data }),
    delete: (url, params) => sendRequest({ method: 'delete', url, params }),

    uploadFile({ fileName, mimeType, bytes }) {
      const form = new FormData();
      form.append('file', Buffer.from(bytes), { filename: fileName, contentType: mimeType });
      return sendRequest({ method: 'post', url: '/files', data: form });
    },
    downloadFile: fileKey =>
      sendRequest({ method: 'get', url: `/files/${fileKey}`, responseType: 'arraybuffer' }),
  };
}
