export class FakeWidgets {}
