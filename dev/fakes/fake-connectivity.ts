export class FakeConnectivity {}
