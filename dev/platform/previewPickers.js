import { toLocalFile } from './blobs';

export const previewPickers = {
  pickPhotos: ({ isMultiple }) => pickFiles({ isMultiple, mimeTypes: ['image/*'] }),
  pickFiles,
};

function pickFiles({ isMultiple, mimeTypes = [] }) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    multiple: isMultiple,
    accept: mimeTypes.join(','),
  });

  return new Promise(resolve => {
    function resolveSelection() {
      input.remove();
      resolve(Array.from(input.files, file => toLocalFile(file, file.name)));
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}
