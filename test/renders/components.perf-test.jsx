import { buildDocument } from '@parafa/domain/documents';
import { NavigationContainer } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { useForm, useFormContext, FormProvider } from 'react-hook-form';
import { Provider } from 'react-redux';
import { configure, measureRenders } from 'reassure';

import { TextField } from '../../src/components/form/TextField';
import { DocumentRow } from '../../src/entities/documents/DocumentRow';
import { useCachedRecord } from '../../src/entities/records/useRecord';
import { updateCache } from '../../src/store/cacheSlice';
import { createStore } from '../../src/store/createStore';
import { replaceQueue } from '../../src/store/queueSlice';
import { buildUpdate } from '../../src/sync/changes';
import { addSave, createEmptyQueue } from '../../src/sync/queueRules';
import { fillField } from '../app/interactions';
import { createProviders } from '../renderComponent';

const ACTOR = { userId: 'user-1', now: '2027-01-12T09:00:00.000Z' };
const Providers = createProviders();

configure({ runs: 3 });

function buildLetter(id, title) {
  return buildDocument({ id, type: 'other', title, docDate: '2027-01-12' }, ACTOR);
}

function pullDocument(store, record) {
  store.dispatch(updateCache({ changes: [{ entity: 'document', id: record.id, record }] }));
}

function queueTitle(store, id, title) {
  const change = { ...buildUpdate('document', { id }, { title }), id: title, saveId: title };
  const save = { id: title, fileKeys: [] };
  store.dispatch(replaceQueue(addSave(store.getState().queue, save, [change])));
}

function createDocumentStore() {
  const store = createStore(ACTOR.userId);
  store.dispatch(replaceQueue(createEmptyQueue('device-1')));
  pullDocument(store, buildLetter('measured', 'Lease'));
  pullDocument(store, buildLetter('other', 'Offer'));
  return store;
}

function MeasuredRow() {
  return <DocumentRow document={useCachedRecord('document', 'measured')} />;
}

/** Counts the renders of one row, of which the first is its mount. */
async function countRowRenders(store, updateStore) {
  const wrapper = ({ children }) => (
    <Providers>
      <Provider store={store}>
        <NavigationContainer>{children}</NavigationContainer>
      </Provider>
    </Providers>
  );
  let revision = 0;
  const scenario = async () => {
    await screen.findByRole('button');
    revision += 1;
    act(() => updateStore(`Title ${revision}`));
  };
  return (await measureRenders(<MeasuredRow />, { wrapper, scenario })).meanCount;
}

test('a row renders again when its record changes', async () => {
  const store = createDocumentStore();

  const renderCount = await countRowRenders(store, title =>
    pullDocument(store, buildLetter('measured', title)),
  );

  expect(renderCount).toBe(2);
});

test('a row does not render again when another record changes', async () => {
  const store = createDocumentStore();

  const renderCount = await countRowRenders(store, title =>
    pullDocument(store, buildLetter('other', title)),
  );

  expect(renderCount).toBe(1);
});

test('a pending row does not render again when another edit is queued', async () => {
  const store = createDocumentStore();
  queueTitle(store, 'measured', 'Annex');

  const renderCount = await countRowRenders(store, title => queueTitle(store, 'other', title));

  expect(renderCount).toBe(1);
});

function CompanyForm({ children }) {
  const form = useForm({ defaultValues: { name: '', address: '' } });
  return (
    <Providers>
      <FormProvider {...form}>
        <TextField control={form.control} name="name" label="Name" />
        {children}
      </FormProvider>
    </Providers>
  );
}

function AddressField() {
  return <TextField control={useFormContext().control} name="address" label="Address" />;
}

async function countFieldRenders(texts) {
  const scenario = async () => {
    for (const text of texts) await fillField('Name', text);
  };
  return (await measureRenders(<AddressField />, { wrapper: CompanyForm, scenario })).meanCount;
}

test('typing in a field renders no other field', async () => {
  const mountRenderCount = await countFieldRenders([]);

  expect(await countFieldRenders(['O', 'Oa', 'Oak'])).toBe(mountRenderCount);
});
