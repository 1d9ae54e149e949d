import { expect, test } from "vitest";

import { generateCourse, REFERENCE_EVENT } from "../../../dev/synthetic/course";
import { downloadCourse } from "../../../src/domain/course/download";
import { positionAtKm, verticesOf } from "../../../src/domain/course/route";
import { outlineFor, wholeRoute } from "../../../src/domain/course/viewport";
import { metresBetween } from "../../../src/domain/geometry";

test("a download that a new edition overtakes is done again", async () => {
  const editions = [1, 2].map((n) => ({ id: "e", courseVersion: n, routeVersion: `v${n}` }));
  const source = {
    readEvent: async () => editions[1],
    readAll: async (collection, { routeVersion }) =>
      collection === "routeParts" ? [{ seq: 0, lat: [routeVersion], lng: [0], kmMark: [0] }] : [],
  };
  expect(await downloadCourse(source, editions[0])).toMatchObject({
    event: editions[1],
    course: { route: { lat: ["v2"] } },
  });
});

test("a map gets about a thousand of 30,000 route points at any zoom, and every one close by", () => {
  const { route } = generateCourse(REFERENCE_EVENT, 1);
  const centre = positionAtKm(route, 700);
  for (const viewport of [
    wholeRoute(route),
    ...[300, 3000, 30_000, 150_000].map((widthM) => ({ centre, widthM })),
  ]) {
    const outline = outlineFor(route, viewport);
    expect(outline.length).toBeLessThan(2200);
    expect([outline[0].kmMark, outline.at(-1).kmMark]).toEqual([0, route.kmMark.at(-1)]);
  }
  const close = (vertices) => vertices.filter((vertex) => metresBetween(centre, vertex) < 5000);
  expect(close(outlineFor(route, { centre, widthM: 3000 }))).toEqual(close(verticesOf(route)));
});
