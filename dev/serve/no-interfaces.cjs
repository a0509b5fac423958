// Expo's CLI probes an outside address to find its LAN route, even offline. This leaves it no route to probe.
require('node:os').networkInterfaces = () => ({});
