require("./run-expo").runExpo(...process.argv.slice(2));
