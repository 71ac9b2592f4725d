// firebase-functions prints a debug line for every callable request.
console.debug = () => undefined;
