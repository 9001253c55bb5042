import {expectSuccess} from './boxOffice.ts';

export const HEADER = 'Order number,Tier,Holder,E-mail,Price,Barcode';

export const buildCsv = (...rows: string[]) => [HEADER, ...rows].join('\n');

/** Two orders and three tickets for 125.50. */
export const ONLINE_SALES = buildCsv(
  'W-1,Day Pass,Zoë Müller,zoe@example.com,45.50,B001',
  'W-1,Day Pass,Ana Ruiz,ana@example.com,40,B002',
  'W-2,Day Pass,,,40.00,B003',
);

/** The import's steps, as the console performs them. */
export function createImporter(server, office) {
  const {client, eventId} = office;

  async function postFile(payload, {token = client.token, headers = {}} = {}) {
    const response = await server.app.inject({
      method: 'POST',
      url: `/events/${eventId}/imports?fileName=online.csv`,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'text/csv',
        ...headers,
      },
      payload,
    });
    return {status: response.statusCode, body: response.json()};
  }

  const uploadFile = file => expectSuccess(postFile(file));
  const getImport = id => expectSuccess(client.get(`/imports/${id}`));
  const postCommit = id => client.post(`/imports/${id}/commit`);

  /** Returns the import with its first page of `rows`. */
  async function previewFile(file, mappingChanges = {}) {
    const {id, mapping} = await uploadFile(file);
    await expectSuccess(
      client.post(`/imports/${id}/preview`, {...mapping, ...mappingChanges}),
    );
    await server.runJobs();
    const {items: rows} = await expectSuccess(
      client.get(`/imports/${id}/rows`),
    );
    return {...(await getImport(id)), rows};
  }

  async function commitImport(id) {
    await expectSuccess(postCommit(id));
    await server.runJobs();
    return getImport(id);
  }

  const importFile = async file => commitImport((await previewFile(file)).id);

  async function listOrders(query = '') {
    const {items} = await expectSuccess(
      client.get(
        `/events/${eventId}/orders?query=${encodeURIComponent(query)}`,
      ),
    );
    return items;
  }

  return {
    postFile,
    uploadFile,
    previewFile,
    postCommit,
    commitImport,
    getImport,
    importFile,
    listOrders,
  };
}
