// Package simulation has only tests. They send seeded honest and dishonest cases through the API, to measure the checks.
//
// A trip is a list of loads, and each load passes through the stages of load_test.go. A variation of honest work
// (honest_test.go) or a kind of fraud (the dishonest_*_test.go files) is one table entry that changes a load's fields or stages.
package simulation
