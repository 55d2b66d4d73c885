// npm runs this before it packs the project or installs it from git, and both need the web app built.
// It also runs it after `npm ci`, which only installs: EAS needs no web app, and `npm start` builds its own.
if (process.env.npm_command !== 'ci') await import('./build-web.js');
