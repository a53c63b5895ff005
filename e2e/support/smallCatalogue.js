/** Made-up places around Stellenbosch, nearest first. The last three share one spot. */
export const SMALL_CATALOGUE = `title,category,budget,lat,lng,description
Old Mill,culture,R,-33.935,18.867,Stone wheels and a water race
Corner Kafee,food,R,-33.91,18.83,
Fern Walk,outdoor,free,-33.98,18.91,
Yard Braai,food,RR,-33.87,18.9,
Bead Stall,market,free,-34.02,18.8,
Book Stall,market,free,-34.02,18.8,
Bread Stall,market,free,-34.02,18.8,`;

/** `{title: id}` of what is published. */
export async function idsByTitle(server) {
  const { body } = await server.call('get', '/feed?lat=-33.9&lng=18.8');
  return Object.fromEntries(body.items.map(({ title, id }) => [title, id]));
}
