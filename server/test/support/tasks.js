import { randomUUID } from 'node:crypto';

export function postTask(client, fields = {}) {
  return client.post('/tasks', { id: randomUUID(), title: 'Send the sample', ...fields });
}

export async function createTask(client, fields) {
  return (await postTask(client, fields).expect(201)).body;
}

export async function completeTask(client, task) {
  return (await client.post(`/tasks/${task.id}/complete`).expect(200)).body;
}
