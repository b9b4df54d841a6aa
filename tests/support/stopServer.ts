export default async function stopServer() {
  await process.testServer.stop();
}
