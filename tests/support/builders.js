export * from "../../dev/fakeServer/builders";
