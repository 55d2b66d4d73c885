import { OAuth2Server } from 'oauth2-mock-server';

/**
 * An OpenID provider on loopback that signs in at once whoever `claims` describes. `settings` is its entry in
 * the server's `providers`, and `tokenRequests` lists the forms that it was sent.
 */
export async function startProvider(t, claims) {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  t.after(() => server.listening && server.stop());
  const issuer = (server.issuer.url = `http://127.0.0.1:${server.address().port}`);
  const provider = {
    server,
    claims,
    tokenRequests: [],
    settings: { id: 'family', name: 'Family ID', issuer, clientId: 'budget', clientSecret: 'shh' },
  };
  server.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, provider.claims));
  server.service.on('beforeResponse', (_response, request) => provider.tokenRequests.push(request.body));
  return provider;
}
